import type { FastifyPluginAsync } from 'fastify';

export const cloudFolder: FastifyPluginAsync<{ dataFolder: string }> = async () => {};

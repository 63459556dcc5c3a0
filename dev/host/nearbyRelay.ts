import type { FastifyPluginAsync } from 'fastify';

export const nearbyRelay: FastifyPluginAsync = async () => {};

export const joinPath = (...parts: string[]): string => parts.filter(Boolean).join('/');

export const pathNames = (path: string): string[] => path.split('/').filter(Boolean);

export const parentOf = (path: string): string => pathNames(path).slice(0, -1).join('/');

export const lastNameOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

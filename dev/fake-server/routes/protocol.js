export const protocolModule = {};

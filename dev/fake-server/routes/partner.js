export const partnerModule = {};

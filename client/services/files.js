export const createFileService = () => ({});

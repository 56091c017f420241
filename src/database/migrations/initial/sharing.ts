export const SHARING_SCHEMA = "";

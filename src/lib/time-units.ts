export const MS_PER_SEC = 1000;
export const SEC_PER_MINUTE = 60;

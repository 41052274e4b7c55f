export const BILLING_PORT = 8790;
export const MODEL_PORT = 8791;

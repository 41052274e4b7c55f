/** Bounds the cost of each callable function. An instance serves 80 requests at once. */
export const MAX_CALLABLE_INSTANCES = 10;
/** Bounds the cost of each trigger. An event that finds no free instance is retried. */
export const MAX_TRIGGER_INSTANCES = 5;

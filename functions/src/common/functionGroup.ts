/** Cloud Functions by deployed name. */
export type FunctionGroup = Record<string, (...parameters: never[]) => unknown>;

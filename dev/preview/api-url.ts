/** The server's origin. `scripts/stack.ts` passes it to Vite. */
export const API_URL: string = import.meta.env.VITE_API_URL;

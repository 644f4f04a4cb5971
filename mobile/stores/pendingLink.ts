import { create } from 'zustand';

/** A link that is waiting to be opened, such as an invite that arrived before its reader had an account. */
export const usePendingLink = create<{ path: string | null }>(() => ({ path: null }));

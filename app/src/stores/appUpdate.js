import { create } from 'zustand';

const useStore = create(() => ({ isRequired: false }));

/** Whether the server has turned this version of the app away. Each start asks it anew. */
export const useUpdateRequired = () => useStore(({ isRequired }) => isRequired);

export const requireUpdate = () => useStore.setState({ isRequired: true });

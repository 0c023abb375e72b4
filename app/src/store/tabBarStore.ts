import { create } from 'zustand';

export const useTabBarStore = create(() => ({ isHidden: false }));

export function setTabBarHidden(isHidden: boolean): void {
  useTabBarStore.setState({ isHidden });
}

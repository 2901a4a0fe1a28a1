// Whether the app runs on the device. Stopping it unloads its frame.

import { create } from 'zustand';

export const useAppProcess = create(() => ({
  isRunning: true,
  restartCount: 0,
}));

export function launchApp(): void {
  useAppProcess.setState({ isRunning: true });
}

export function stopApp(): void {
  useAppProcess.setState({ isRunning: false });
}

export function restartApp(): void {
  useAppProcess.setState(state => ({
    isRunning: true,
    restartCount: state.restartCount + 1,
  }));
}

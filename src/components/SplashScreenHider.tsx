import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

/** Hides the splash screen when it mounts. The entry point holds the splash screen until then. */
export function SplashScreenHider(): null {
  useEffect(() => hide(), []);
  return null;
}

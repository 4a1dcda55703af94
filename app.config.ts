import type { ConfigContext, ExpoConfig } from 'expo/config';

// What Expo's Android template and its modules ask for, and Tellstep does not use.
const UNUSED_PERMISSIONS = [
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

function requireRealSupportAddress(address = ''): void {
  if (/^\S+@\S+\.\S+$/.test(address) && !/\.example$/i.test(address)) return;
  throw new Error(
    'A store build needs a real support address, not the example one. Set EXPO_PUBLIC_SUPPORT_EMAIL in .env.local.',
  );
}

export default function resolveConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const isStoreBuild = process.env.TELLSTEP_STORE_BUILD === '1';
  if (isStoreBuild) requireRealSupportAddress(process.env.EXPO_PUBLIC_SUPPORT_EMAIL?.trim());

  // A debug build needs the network to reach Metro.
  const blocked = isStoreBuild ? [...UNUSED_PERMISSIONS, 'INTERNET'] : UNUSED_PERMISSIONS;
  const blockedPermissions = blocked.map((name) => `android.permission.${name}`);
  return { ...config, android: { ...config.android, blockedPermissions } };
}

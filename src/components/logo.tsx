import { Image } from 'react-native';

/** Decorative: the app's name is always written beside it. */
export function Logo({ size }: { size: number }) {
  return (
    <Image
      source={require('@assets/images/logo.png')}
      style={{ width: size, height: size }}
      aria-hidden
    />
  );
}

import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useFileSource } from '../hooks/useFileSource.js';
import { Icon } from './Icon.js';
import { Sheet } from './Sheet.js';
import { Touchable } from './Touchable';
import { View } from './View';

// Identity documents must not stay in the disk cache after the member signs out.
const CACHE_POLICY = 'memory';

/** A stored or local photo at the proportions of a CNIC. A tap opens it large. */
export function PhotoThumbnail({ label, url, className }) {
  const source = useFileSource(url);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`View ${label}`}
        onPress={() => setIsOpen(true)}
        className={twMerge(
          'relative h-24 w-36 items-center justify-center overflow-hidden rounded-xl border border-line bg-fill',
          className,
        )}
      >
        <Icon name="image-outline" size={28} />
        <Image
          source={source}
          accessibilityLabel={label}
          cachePolicy={CACHE_POLICY}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label} scroll={false}>
        <View className="relative flex-1 bg-bar">
          <Image
            source={source}
            accessibilityLabel={label}
            cachePolicy={CACHE_POLICY}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </View>
      </Sheet>
    </>
  );
}

import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Covers its parent for a moment, to swallow a tap that was aimed at whatever stood there before. */
export function TapShield({ ms }: { ms: number }) {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), ms);
    return () => clearTimeout(timer);
  }, [ms]);
  return (
    raised && (
      <View
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

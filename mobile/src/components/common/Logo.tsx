import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** A shield that ends in a map pin's point, with a T in the reflective trim of a turnout coat. */
export function Logo({ size = 72 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Path
          d="M48 5 82 15v27c0 21-17 35-34 49C31 77 14 63 14 42V15Z"
          fill="#2563EB"
          stroke="#FFFFFF"
          strokeWidth={5}
          strokeLinejoin="round"
        />
        <Path d="M28 26h40v12H28Z" fill="#FACC15" />
        <Path d="M42 42h12v23l-6 6-6-6Z" fill="#FFFFFF" />
      </Svg>
    </View>
  );
}

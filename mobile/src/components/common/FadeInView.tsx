import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

interface FadeInViewProps extends ViewProps {
  /** Also moves up into its position. */
  slide?: boolean;
}

/** Fades in on mount, unless the system is set to reduce motion. */
export function FadeInView({ slide, style, ...rest }: FadeInViewProps) {
  const isMotionReduced = useReducedMotion();
  const animation = slide ? animations.slide : animations.fade;
  return (
    <Animated.View {...rest} style={[style, !isMotionReduced && animation]} />
  );
}

const timing = {
  animationDuration: 160,
  animationTimingFunction: 'ease-out',
} as const;

const animations = css.create({
  fade: { ...timing, animationName: { from: { opacity: 0 } } },
  slide: {
    ...timing,
    animationName: { from: { opacity: 0, transform: [{ translateY: 32 }] } },
  },
});

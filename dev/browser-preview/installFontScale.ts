import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
  type TextProps,
} from 'react-native';

/** react-native-web creates `Text` and `TextInput` with `forwardRef`. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (fontScale === 1 || props.allowFontScaling === false) {
    return props;
  }
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Simulates the phone's text size setting, which react-native-web lacks, and returns its setter.
 * `adjustsFontSizeToFit` is not simulated. Call it before the first render.
 */
export function installFontScale(): (fontScale: number) => void {
  let currentFontScale = 1;
  // Registered first, so every other listener receives the changed value.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = currentFontScale;
  });

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = function ScaledText(props, ref) {
      return render(scaleTextProps(props, useWindowDimensions().fontScale), ref);
    };
  }

  return (fontScale) => {
    currentFontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}

import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** In react-native-web, Text and TextInput are `forwardRef` objects. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * react-native-web has no font scale and reports the browser window's size. This scales text as a
 * phone's accessibility setting does, and reports the size of the phone frame.
 */
export function emulateDisplay(fontScale: number): void {
  function overrideDimensions(): void {
    const { clientWidth: width, clientHeight: height } = document.body;
    Object.assign(Dimensions.get('window'), { width, height, fontScale });
    Object.assign(Dimensions.get('screen'), { width, height, fontScale });
  }
  overrideDimensions();
  Dimensions.addEventListener('change', overrideDimensions);

  if (fontScale === 1) return;
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}

/**
 * A browser scrolls even an `overflow: hidden` view to reveal a focused child, which displaces a
 * sheet that takes focus while it slides in. A phone never does.
 */
export function preventClippedViewScrolling(): void {
  function resetScrollOffset({ target }: Event): void {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') {
      target.scrollTo(0, 0);
    }
  }
  document.addEventListener('scroll', resetScrollOffset, { capture: true });
}

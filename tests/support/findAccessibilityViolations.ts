import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

type TestElement = typeof screen.root;
type HiddenStateCache = WeakMap<TestElement, boolean>;

/** The role of these host components is implicit. */
const NATIVE_CONTROL_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];

function isHostElement(element: TestElement): boolean {
  return typeof element.type === 'string';
}

function isNativeControl(element: TestElement): boolean {
  return NATIVE_CONTROL_TYPES.includes(String(element.type));
}

/** `Pressable` sets `onClick` on its host view, and a pressable `Text` has `onPress`. */
function isControl(element: TestElement): boolean {
  const isPressable = (element.props.onClick ?? element.props.onPress) !== undefined;
  return isHostElement(element) && (isPressable || isNativeControl(element));
}

/** The label, or else the text of the descendants that a screen reader reads. */
function getAccessibleName(element: TestElement | string, cache: HiddenStateCache): string {
  if (typeof element === 'string') {
    return element;
  }
  if (isHostElement(element) && isHiddenFromAccessibility(element, { cache })) {
    return '';
  }
  const label: unknown = element.props['aria-label'] ?? element.props.accessibilityLabel;
  return isHostElement(element) && typeof label === 'string'
    ? label
    : element.children.map((child) => getAccessibleName(child, cache)).join('');
}

function hasAccessibleAncestor({ parent }: TestElement): boolean {
  return (
    parent !== null &&
    ((isHostElement(parent) && parent.props.accessible === true) || hasAccessibleAncestor(parent))
  );
}

function findControlViolations(control: TestElement, cache: HiddenStateCache): string[] {
  const role: unknown = control.props.role ?? control.props.accessibilityRole;
  const name = getAccessibleName(control, cache).trim();
  const description = JSON.stringify({
    type: control.type,
    role,
    name,
    testID: control.props.testID as unknown,
  });
  return [
    role === undefined && !isNativeControl(control) && `${description} has no role`,
    name === '' && `${description} has no accessible name`,
    hasAccessibleAncestor(control) && `${description} is inside an accessible element`,
  ].filter((violation) => violation !== false);
}

/** Checks each pressable, switch and text field that is currently exposed to a screen reader. */
export function findAccessibilityViolations(): string[] {
  const cache: HiddenStateCache = new WeakMap();
  return screen.UNSAFE_root.findAll(isControl)
    .filter((control) => !isHiddenFromAccessibility(control, { cache }))
    .flatMap((control) => findControlViolations(control, cache));
}

import { Children, cloneElement } from 'react';
import { View } from 'react-native';

// Like react-native-skeleton-placeholder, fills the elements that have no children.
function fillLeafElements(children, backgroundColor) {
  return Children.toArray(children).map((element) =>
    element.props.children ? (
      cloneElement(element, {}, fillLeafElements(element.props.children, backgroundColor))
    ) : (
      <View key={element.key} style={[element.props.style, { backgroundColor }]} />
    ),
  );
}

export function FakeSkeleton({ baseColor, children }) {
  return <View>{fillLeafElements(children, baseColor)}</View>;
}

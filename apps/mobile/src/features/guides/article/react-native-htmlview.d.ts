declare module 'react-native-htmlview' {
  import type { ComponentType, ReactNode } from 'react';
  import type { StyleProp, ViewStyle } from 'react-native';

  export interface HtmlNode {
    type: 'text' | 'tag';
    name?: string;
    /** The undecoded text of a text node. */
    data?: string;
    attribs?: Record<string, string | undefined>;
    children?: HtmlNode[];
  }

  export type RenderNode = (
    node: HtmlNode,
    index: number,
    siblings: HtmlNode[],
    parent: HtmlNode | undefined,
    renderChildren: (nodes: HtmlNode[] | undefined, parent: HtmlNode) => ReactNode,
  ) => ReactNode;

  const HtmlView: ComponentType<{
    value: string;
    renderNode: RenderNode;
    style?: StyleProp<ViewStyle>;
  }>;
  export default HtmlView;
}

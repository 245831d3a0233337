import type { ReactElement } from 'react';
import HtmlView, { type RenderNode } from 'react-native-htmlview';
import { createStyles, spacing } from '../../../theme';
import { Box, Heading, List, ListItem, Table, type BoxKind } from './ArticleBlocks';
import { InlineText } from './InlineText';

// The library keeps the elements that it built, so each block reads the theme itself.
const renderNode: RenderNode = (node, index, _siblings, parent, renderChildren) => {
  const kind = node.attribs?.class;
  switch (node.name) {
    case 'blockquote':
      return (
        <Box key={index} kind={kind as BoxKind}>
          {renderChildren(node.children, node)}
        </Box>
      );
    case 'ul':
    case 'ol':
      return <List key={index}>{renderChildren(node.children, node)}</List>;
    case 'li':
      return (
        <ListItem
          key={index}
          kind={kind}
          marker={parent?.name === 'ol' ? `${index + Number(parent.attribs?.start ?? 1)}.` : '•'}
        >
          {renderChildren(node.children, node)}
        </ListItem>
      );
    case 'table':
      return <Table key={index} node={node} />;
    case 'p':
      return <InlineText key={index} nodes={node.children} />;
    default:
      return <Heading key={index} nodes={node.children} />;
  }
};

export function ArticleBody({ html }: { html: string }): ReactElement {
  const styles = useStyles();
  return <HtmlView value={html} renderNode={renderNode} style={styles.body} />;
}

const useStyles = createStyles(() => ({ body: { gap: spacing.lg } }));

/** A section's title, with an optional link at its end. */

import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../../config/theme';
import { estimateLongestWordWidth } from '../../utils/textWidth';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Row } from './Layout';

type SectionHeaderProps = { title: string; action?: Action };

export function SectionHeader({ title, action }: SectionHeaderProps) {
  const { fontScale } = useWindowDimensions();
  const titleWidth = estimateLongestWordWidth(title, 'section') * fontScale;
  return (
    <Row wrap style={action && styles.withAction}>
      <AppText
        role="heading"
        variant="section"
        style={[styles.title, { flexBasis: titleWidth }]}
      >
        {title}
      </AppText>
      {action && <Button variant="link" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1 },
  // The link's touch target overlaps the space above instead of adding height.
  withAction: { marginTop: -SPACING.sm, rowGap: 0 },
});

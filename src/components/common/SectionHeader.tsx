/** A section's title, with an optional link at its end. */

import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Row } from './Layout';

type SectionHeaderProps = { title: string; action?: Action };

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row style={action && styles.withAction}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {action && <Button variant="link" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  // The link's touch target overlaps the space above instead of adding height.
  withAction: { marginTop: -SPACING.sm },
});

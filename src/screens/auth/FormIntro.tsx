import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { spacing } from '../../themes/tokens';

export interface FormIntroProps {
  heading: string;
  message: string;
}

export function FormIntro({ heading, message }: FormIntroProps): JSX.Element {
  return (
    <Stack gap="sm" style={styles.intro}>
      <Typography variant="display" role="heading">
        {heading}
      </Typography>
      <Typography variant="paragraph" color="textSecondary">
        {message}
      </Typography>
    </Stack>
  );
}

const styles = StyleSheet.create({
  intro: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});

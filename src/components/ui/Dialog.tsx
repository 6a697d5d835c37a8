import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { colors, radii, spacing } from '../../constants/theme';
import type { DialogRequest } from '../../services/dialog';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { OverlayTitle } from './OverlayTitle';

export function Dialog({
  title,
  message,
  actions = [],
  onClose,
}: DialogRequest & { readonly onClose: () => void }) {
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, layout.center, styles.frame]}
    >
      <Backdrop onDismiss={onClose} />
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.card}
        contentContainerStyle={styles.content}
      >
        <OverlayTitle key={title} isCentered>
          {title}
        </OverlayTitle>
        <AppText isCentered style={styles.message}>
          {message}
        </AppText>
        {actions.map(({ label, isDestructive, onPress }) => (
          <Button
            key={label}
            label={label}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
        <Button
          label={actions.length > 0 ? 'Cancel' : 'OK'}
          variant="secondary"
          onPress={onClose}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: spacing.gutter },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.accentHairline,
    backgroundColor: colors.surface,
  },
  content: { padding: 24, gap: spacing.small },
  message: { marginBottom: spacing.medium },
});

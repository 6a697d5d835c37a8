import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { radii, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { TONES, type Tone } from './Badge';
import { Button } from './Button';
import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';

interface NoticeProps {
  readonly tone?: Tone;
  readonly message: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export function Notice({ tone = 'neutral', message, action }: NoticeProps) {
  const { color, fill, icon } = TONES[tone];
  return (
    <View style={[layout.row, styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon} size={18} color={color} />
      <LiveRegion message={message} isAlert={tone === 'fail'} style={layout.fill}>
        <AppText variant="detail" color={color}>
          {message}
        </AppText>
      </LiveRegion>
      {action && <Button variant="outline" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.medium, paddingVertical: 10, borderRadius: radii.key },
});

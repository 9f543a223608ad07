import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { RADIUS, SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { ActionCard } from './actions/ActionCard';
import { Answer } from './Answer';

function UserBubble({ text }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.bubble, { backgroundColor: colors.primary }]}>
      <Text color="onPrimary" selectable>
        {text}
      </Text>
    </View>
  );
}

function ReplyFrame({ children }) {
  return (
    <View style={styles.reply}>
      <Icon name="creation" color="assistant" />
      <View aria-live="polite" style={styles.replyContent}>
        {children}
      </View>
    </View>
  );
}

export const Message = memo(function Message({ message }) {
  if (message.role === 'user') return <UserBubble text={message.content} />;
  return (
    <ReplyFrame>
      {message.actionStatus ? <ActionCard message={message} /> : <Answer message={message} />}
    </ReplyFrame>
  );
});

/** A message that has been sent and has no reply yet. */
export function PendingTurn({ text }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View>
      <UserBubble text={text} />
      <ReplyFrame>
        <View style={styles.progress}>
          <ActivityIndicator color={colors.assistant} />
          <Text color="onSurfaceVariant">{t('assistant.thinking')}</Text>
        </View>
      </ReplyFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    marginVertical: SPACE.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
    borderBottomRightRadius: RADIUS.chip / 2,
  },
  reply: { flexDirection: 'row', gap: 10, marginVertical: SPACE.sm },
  replyContent: { flex: 1, gap: SPACE.sm },
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});

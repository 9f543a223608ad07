import { useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { SPACE } from '../../constants/layout';
import { useIsLoading } from '../../hooks/useDocuments';
import { useRequest } from '../../hooks/useRequest';
import { useTranslation } from '../../hooks/useTranslation';
import { selectMessages } from '../../store/assistant/selectors';
import { callFunction } from '../../store/callFunction';
import { Composer } from './Composer';
import { Message, PendingTurn } from './Message';
import { Suggestions } from './Suggestions';
import { useChat } from './useChat';

const renderMessage = ({ item }) => <Message message={item} />;

function ClearDialog({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const request = useRequest(async () => {
    await dispatch(callFunction('clearAssistantMessages'));
    onClose();
  });
  return (
    <ConfirmDialog
      title={t('assistant.clearTitle')}
      message={t('assistant.clearMessage')}
      confirmLabel={t('assistant.clearConfirm')}
      isPending={request.isPending}
      errorMessage={request.errorMessage}
      onConfirm={request.run}
      onClose={onClose}
    />
  );
}

/** The footer rides the keyboard, so the thread gives up the same height. */
function ThreadFrame({ children }) {
  const { height } = useReanimatedKeyboardAnimation();
  const bottomInset = useSafeAreaInsets().bottom;
  const style = useAnimatedStyle(() => ({
    paddingBottom: Math.max(-height.get() - bottomInset, 0),
  }));
  return <Animated.View style={[styles.fill, style]}>{children}</Animated.View>;
}

/** The route's optional `question` is asked on arrival. */
export function AssistantScreen({ route }) {
  const { t } = useTranslation();
  const messages = useSelector(selectMessages);
  const isLoading = useIsLoading('chatMessages');
  const chat = useChat(route.params?.question);
  const [openOverlay, setOpenOverlay] = useState(null);
  const listRef = useRef(null);
  const closeOverlay = () => setOpenOverlay(null);

  function handleSubmit() {
    chat.submitText();
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function renderThread() {
    if (messages.length === 0 && chat.pendingText === null) {
      if (isLoading) return <Skeleton rowCount={3} style={styles.skeleton} />;
      return <Suggestions isDisabled={!chat.canAsk} onAsk={chat.askQuestion} />;
    }
    // Inverted, the list opens at the latest message and stays there as the thread grows.
    return (
      <FlatList
        ref={listRef}
        inverted
        data={messages}
        renderItem={renderMessage}
        ListHeaderComponent={
          chat.pendingText === null ? null : <PendingTurn text={chat.pendingText} />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.thread}
      />
    );
  }

  const header = (
    <Header title={t('assistant.title')}>
      {messages.length > 0 ? (
        <IconButton
          icon="dots-vertical"
          label={t('common.optionsFor', { name: t('assistant.title') })}
          onPress={() => setOpenOverlay('menu')}
        />
      ) : null}
    </Header>
  );
  const clearItem = {
    icon: 'delete-sweep-outline',
    label: t('assistant.clear'),
    isDestructive: true,
    onPress: () => setOpenOverlay('clear'),
  };
  return (
    <Screen header={header} footer={<Composer chat={chat} onSubmit={handleSubmit} />}>
      <ThreadFrame>{renderThread()}</ThreadFrame>
      {openOverlay === 'menu' ? <MenuSheet items={[clearItem]} onClose={closeOverlay} /> : null}
      {openOverlay === 'clear' ? <ClearDialog onClose={closeOverlay} /> : null}
      <DiscardGuard isDirty={chat.text.trim() !== ''} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  skeleton: { margin: SPACE.lg },
  thread: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
});

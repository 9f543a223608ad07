import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getReplyId, messageTextSchema } from '../../../functions/domain/assistant/collections';
import { useDocument } from '../../hooks/useDocuments';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { askAssistant } from '../../store/assistant/thunks';
import { selectIsConnected } from '../../store/sync/syncSlice';

const joinTexts = (...texts) =>
  texts
    .map((text) => text.trim())
    .filter(Boolean)
    .join(' ');

/**
 * The input and the message on its way. `pendingText` is that message until sync delivers it with
 * its reply. A message that fails returns to the input. `initialQuestion` is sent on mount.
 */
export function useChat(initialQuestion) {
  const dispatch = useDispatch();
  const { createId } = useServices();
  const isConnected = useSelector(selectIsConnected);
  const [text, setText] = useState('');
  const [sentMessage, setSentMessage] = useState(null);
  const failedMessageRef = useRef(null);
  const reply = useDocument('chatMessages', sentMessage && getReplyId(sentMessage.messageId));
  if (reply) setSentMessage(null);

  const request = useRequest(async (messageText) => {
    // The server may have answered a request that timed out, so a retry keeps its ID.
    const isRetry = failedMessageRef.current?.text === messageText;
    const message = isRetry
      ? failedMessageRef.current
      : { messageId: createId(), text: messageText };
    failedMessageRef.current = null;
    setSentMessage(message);
    try {
      await dispatch(askAssistant(message));
    } catch (error) {
      failedMessageRef.current = message;
      setSentMessage(null);
      setText((newerText) => joinTexts(messageText, newerText));
      throw error;
    }
  });

  const canAsk = isConnected && !request.isPending;
  const appendText = (addedText) => setText((currentText) => joinTexts(currentText, addedText));

  /** Sends `question`, or leaves it in the input when it cannot be sent now. */
  function askQuestion(question) {
    if (canAsk && messageTextSchema.safeParse(question).success) request.run(question);
    else appendText(question);
  }

  function submitText() {
    setText('');
    askQuestion(text.trim());
  }

  const askInitialQuestion = useEffectEvent(request.run);
  useEffect(() => {
    if (initialQuestion) askInitialQuestion(initialQuestion);
  }, [initialQuestion]);

  return {
    text,
    setText,
    appendText,
    submitText,
    askQuestion,
    canAsk,
    isConnected,
    pendingText: sentMessage?.text ?? null,
    errorMessage: request.errorMessage,
  };
}

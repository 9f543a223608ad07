import { useEffect, useMemo, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { correctionSchema } from '../../../../functions/domain/voice/collections';
import {
  formatTimestamp,
  formatTranscript,
  getSegmentKey,
  listSegments,
} from '../../../../functions/domain/voice/transcript';
import { LinkButton } from '../../../components/LinkButton';
import { List } from '../../../components/List';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { useCopyText } from '../../../hooks/useCopyText';
import { useTranslation } from '../../../hooks/useTranslation';
import { updateDocument } from '../../../store/documents/edits';
import { findBoundary } from '../../../utils/sortedArrays';
import { SegmentRow } from './SegmentRow';

/** A player can land slightly before the time that it was asked to seek to. */
const SEEK_TOLERANCE_S = 0.1;

/**
 * The scrolling part of the screen: `header`, then the segments. It follows playback until the
 * member scrolls, and again after they tap a segment. With `startS` it opens at that segment.
 */
export function Transcript({ voiceNote, playback, startS, header }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const copyText = useCopyText();
  const listRef = useRef(null);
  const isFollowingRef = useRef(true);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const [editedSegment, setEditedSegment] = useState(null);
  const segments = useMemo(() => listSegments(voiceNote), [voiceNote]);
  const currentIndex = Math.max(
    findBoundary(segments, (segment) => segment.startS <= playback.positionS + SEEK_TOLERANCE_S) -
      1,
    0,
  );
  const shouldFollow =
    isListLoaded && currentIndex > 0 && (playback.isPlaying || startS !== undefined);

  useEffect(() => {
    if (!shouldFollow || !isFollowingRef.current) return;
    listRef.current.scrollToIndex({ index: currentIndex, viewPosition: 0.5, animated: true });
  }, [shouldFollow, currentIndex]);

  function handlePlay(segment) {
    isFollowingRef.current = true;
    playback.seek(segment.startS);
    playback.play();
  }

  function handleCorrect(segment) {
    playback.pause();
    setEditedSegment(segment);
  }

  const saveCorrection = (text) =>
    dispatch(
      updateDocument('voiceNotes', voiceNote.id, {
        corrections: { [getSegmentKey(editedSegment)]: text },
      }),
    );

  return (
    <>
      <List
        ref={listRef}
        data={segments}
        keyExtractor={getSegmentKey}
        onLoad={() => setIsListLoaded(true)}
        onScrollBeginDrag={() => {
          isFollowingRef.current = false;
        }}
        renderItem={({ item, index }) => (
          <SegmentRow
            segment={item}
            isCurrent={index === currentIndex}
            onPlay={() => handlePlay(item)}
            onCorrect={() => handleCorrect(item)}
          />
        )}
        ListHeaderComponent={
          <>
            {header}
            {segments.length > 0 ? (
              <SectionHeader title={t('voice.transcript')}>
                <LinkButton
                  label={t('common.copy')}
                  onPress={() => copyText(formatTranscript(segments))}
                />
              </SectionHeader>
            ) : null}
          </>
        }
      />
      {editedSegment ? (
        <TextPromptSheet
          title={t('voice.correctAt', { timestamp: formatTimestamp(editedSegment.startS) })}
          label={t('voice.segmentText')}
          schema={correctionSchema}
          initialText={editedSegment.text}
          multiline
          onSubmit={saveCorrection}
          onClose={() => setEditedSegment(null)}
        />
      ) : null}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { toLocalDateTime } from '../../../../functions/domain/dates';
import { parseSlides } from '../../../../functions/domain/scripts/parseSlides';
import { splitSlides } from '../../../../functions/domain/scripts/splitSlides';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useTranslation } from '../../../hooks/useTranslation';
import { SlideThumbnail } from '../SlideThumbnail';

const THUMBNAIL_WIDTH = 88;

/** Parses only the first slide, so a row of a long script costs little. */
function summarizeScript(bodyMd) {
  const sources = splitSlides(bodyMd);
  const [firstSlide] = parseSlides(sources[0]?.source ?? '');
  return { slideCount: sources.length, coverContent: firstSlide?.content ?? [] };
}

export function ScriptRow({ script, onMenu }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone, formatRelativeDate } = useDateFormat();
  const { slideCount, coverContent } = useMemo(
    () => summarizeScript(script.bodyMd),
    [script.bodyMd],
  );
  const editDate = formatRelativeDate(toLocalDateTime(script.updatedAt, timeZone).date);
  return (
    <ListRow
      leading={<SlideThumbnail content={coverContent} width={THUMBNAIL_WIDTH} />}
      title={script.title}
      subtitle={`${t('scripts.slideCount', { count: slideCount })} · ${editDate}`}
      onPress={() => navigation.navigate('Script', { scriptId: script.id })}
      endControl={
        <IconButton
          icon="dots-vertical"
          color="onSurfaceVariant"
          label={t('common.optionsFor', { name: script.title })}
          onPress={() => onMenu({ script, hasSlides: slideCount > 0 })}
        />
      }
    />
  );
}

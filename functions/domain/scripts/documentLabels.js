export const LABELS_BY_LOCALE = {
  en: {
    slide: 'Slide',
    slides: 'Slides',
    title: 'Title',
    content: 'Content',
    speakerText: 'Speaker text',
    seconds: 'Seconds',
    speakingTime: 'Estimated speaking time',
    languageTag: 'en-GB',
  },
  es: {
    slide: 'Diapositiva',
    slides: 'Diapositivas',
    title: 'Título',
    content: 'Contenido',
    speakerText: 'Texto del orador',
    seconds: 'Segundos',
    speakingTime: 'Duración estimada',
    languageTag: 'es-ES',
  },
};

export function formatSpeakingTime(seconds) {
  return seconds < 60 ? `${seconds} s` : `${Math.floor(seconds / 60)} min ${seconds % 60} s`;
}

export function formatSlideCaption(slide, slideIndex, locale) {
  return `${LABELS_BY_LOCALE[locale].slide} ${slideIndex + 1} · ${formatSpeakingTime(slide.seconds)}`;
}

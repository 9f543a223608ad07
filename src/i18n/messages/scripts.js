export const scriptMessages = {
  en: {
    scripts: {
      new: 'New script',
      title: 'Script title',
      body: 'Script text',
      bodyPlaceholder: '# Title of the first slide',
      newSlide: 'New slide',
      delete: 'Delete script',
      present: 'Present',
      presentFrom: 'Present from slide %{number}. %{title}',
      slideCount: { zero: 'No slides', one: '1 slide', other: '%{count} slides' },
      emptyTitle: 'Write it, then present it',
      emptyMessage: 'A script becomes your slides and the text of your teleprompter.',
      guide: {
        slide: 'Headings, lists, tables and quotes show on the slide.',
        speaker: 'Plain paragraphs are what you say. They scroll in the teleprompter.',
        separator: 'A line with only --- starts the next slide.',
        useExample: 'Start from an example',
        example:
          '# My talk\n\n- A first point\n- A second point\n\nThis paragraph is what you say. It scrolls in the teleprompter and stays off the slide.\n\n---\n\n# Next steps\n\n> A quote stands out.\n\nThe three hyphens above started this slide.',
      },
      import: {
        action: 'Import',
        title: 'Import Word or PDF',
        reading: 'Step 1 of 2: reading the file…',
        converting: 'Step 2 of 2: uploading and making slides…',
        chooseAnother: 'Choose another file',
        needsConnection: 'Importing needs a connection.',
      },
      export: {
        title: 'Export',
        needsConnection: 'Needs a connection',
        pptx: { name: 'PowerPoint', hint: 'Editable slides with speaker notes' },
        pdf: { name: 'PDF', hint: 'A page for each slide, with your text' },
        docx: { name: 'Word', hint: 'The whole script as a document' },
        xlsx: { name: 'Excel', hint: 'A row for each slide, with timings' },
      },
    },
    presentation: {
      end: 'End presentation',
      previous: 'Previous slide',
      next: 'Next slide',
      start: 'Start scrolling',
      pause: 'Pause scrolling',
      speed: 'Speed',
      fontSize: 'Text size',
      mirror: 'Mirror the text',
      hidePrompter: 'Hide teleprompter',
      showPrompter: 'Show teleprompter',
      emptyTitle: 'Nothing to present',
      emptyMessage: 'This script is empty. Go back and write a slide.',
    },
    errors: {
      document_no_text:
        'This file has no text. If it’s a scan, run it through text recognition first.',
      document_password_protected:
        'This file has a password. Save a copy without it and import that.',
      document_file_too_large:
        'This file is over %{maxMegabytes} MB. Try a copy without its images.',
      document_damaged_file: 'This file is damaged and can’t be read. Save it again and retry.',
      document_unsupported_file: 'This isn’t a Word (.docx) or PDF file. Save it as one of those.',
      document_expanded_too_large:
        'This file holds too much for one script, which takes up to %{maxSlideCount} pages and %{maxThousandCharacters},000 characters. Split it into parts.',
      document_too_many_slides:
        'An export takes up to %{maxSlideCount} slides. Split the script into parts.',
    },
    items: { scripts: { name: 'Script', trashed: 'Script moved to Trash' } },
  },
  es: {
    scripts: {
      new: 'Nuevo guion',
      title: 'Título del guion',
      body: 'Texto del guion',
      bodyPlaceholder: '# Título de la primera diapositiva',
      newSlide: 'Nueva diapositiva',
      delete: 'Eliminar guion',
      present: 'Presentar',
      presentFrom: 'Presentar desde la diapositiva %{number}. %{title}',
      slideCount: {
        zero: 'Sin diapositivas',
        one: '1 diapositiva',
        other: '%{count} diapositivas',
      },
      emptyTitle: 'Escríbelo y preséntalo',
      emptyMessage: 'Un guion se convierte en tus diapositivas y en el texto de tu teleprónter.',
      guide: {
        slide: 'Los títulos, las listas, las tablas y las citas salen en la diapositiva.',
        speaker: 'Los párrafos normales son lo que dices. Avanzan en el teleprónter.',
        separator: 'Una línea solo con --- empieza la siguiente diapositiva.',
        useExample: 'Empezar con un ejemplo',
        example:
          '# Mi charla\n\n- Una primera idea\n- Una segunda idea\n\nEste párrafo es lo que dices. Avanza en el teleprónter y no sale en la diapositiva.\n\n---\n\n# Próximos pasos\n\n> Una cita destaca.\n\nLos tres guiones de arriba han empezado esta diapositiva.',
      },
      import: {
        action: 'Importar',
        title: 'Importar Word o PDF',
        reading: 'Paso 1 de 2: leyendo el archivo…',
        converting: 'Paso 2 de 2: subiendo y creando las diapositivas…',
        chooseAnother: 'Elegir otro archivo',
        needsConnection: 'Para importar hace falta conexión.',
      },
      export: {
        title: 'Exportar',
        needsConnection: 'Necesita conexión',
        pptx: { name: 'PowerPoint', hint: 'Diapositivas editables con notas del orador' },
        pdf: { name: 'PDF', hint: 'Una página por diapositiva, con tu texto' },
        docx: { name: 'Word', hint: 'El guion completo como documento' },
        xlsx: { name: 'Excel', hint: 'Una fila por diapositiva, con los tiempos' },
      },
    },
    presentation: {
      end: 'Terminar la presentación',
      previous: 'Diapositiva anterior',
      next: 'Diapositiva siguiente',
      start: 'Iniciar el avance',
      pause: 'Pausar el avance',
      speed: 'Velocidad',
      fontSize: 'Tamaño del texto',
      mirror: 'Texto en espejo',
      hidePrompter: 'Ocultar el teleprónter',
      showPrompter: 'Mostrar el teleprónter',
      emptyTitle: 'Nada que presentar',
      emptyMessage: 'Este guion está vacío. Vuelve y escribe una diapositiva.',
    },
    errors: {
      document_no_text:
        'Este archivo no tiene texto. Si está escaneado, pásale antes un reconocimiento de texto.',
      document_password_protected:
        'Este archivo tiene contraseña. Guarda una copia sin ella e impórtala.',
      document_file_too_large:
        'Este archivo supera los %{maxMegabytes} MB. Prueba con una copia sin imágenes.',
      document_damaged_file:
        'Este archivo está dañado y no se puede leer. Guárdalo de nuevo y vuelve a intentarlo.',
      document_unsupported_file:
        'No es un archivo de Word (.docx) ni un PDF. Guárdalo en uno de esos formatos.',
      document_expanded_too_large:
        'Este archivo es demasiado extenso para un guion, que admite hasta %{maxSlideCount} páginas y %{maxThousandCharacters}.000 caracteres. Divídelo en partes.',
      document_too_many_slides:
        'Se pueden exportar hasta %{maxSlideCount} diapositivas. Divide el guion en partes.',
    },
    items: { scripts: { name: 'Guion', trashed: 'Guion enviado a la papelera' } },
  },
};

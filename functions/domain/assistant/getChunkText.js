export const getChunkText = ({ sentences }) => sentences.map(({ text }) => text).join('\n');

/** Equal for "Hip-Hop" and "hip hop", or "Drum & Bass" and "Drum'n'Bass". */
export const genreKey = genre =>
  genre
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[&+]|\band\b/g, 'n')
    .replace(/[\u0300-\u036f]|[^\p{L}\p{N}\p{M}]/gu, '');

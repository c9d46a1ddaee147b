export const BLUE = '#93b9d2';
export const CREAM = '#f8ecd4';
export const NAVY = '#1b2c45';
export const OCHRE = '#ebb040';
export const PINK = '#f2a79c';
export const RED = '#dd4f38';

export const PINE = '#2f6a5e';
export const MOSS = '#4c8467';
export const FERN = '#7fa877';
export const SAGE = '#a9c39a';

export const CORAL = '#e8745a';
export const CREAM = '#fdf7ea';
export const MUSTARD = '#f0b63f';
export const NAVY = '#28425f';
export const PINK = '#f3b5aa';
export const SAGE = '#a3bd8c';
export const TEAL = '#3f8f8c';

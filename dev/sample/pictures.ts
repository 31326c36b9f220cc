import sharp from 'sharp';
import type { ApiUser } from '../apiUser';

/** Copies of a shape, spread evenly over a disc in the middle of the picture. */
function strewn(count: number, spread: number, shape: string, turn = 0): string {
  return Array.from({ length: count }, (_, index) => {
    const distance = spread * Math.sqrt((index + 0.5) / count);
    return `<g transform="rotate(${turn + index * 137.5}) translate(${distance}) rotate(${index * 71})">${shape}</g>`;
  }).join('');
}

const disc = (radius: number, fill: string, x = 0, y = 0): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const ground = (fill: string): string => disc(600, fill);
const plate = (rim: string, well: string): string => disc(208, '#00000024', 8, 12) + disc(204, rim) + disc(172, well);
const leaf = (size: number): string =>
  `<path transform="scale(${size})" d="M-16 0Q0-16 18 0Q0 16-16 0" fill="#3F7D34"/>`;
const SPOON = `<g transform="translate(280) rotate(8)" fill="#EDE7DC"><ellipse cy="-110" rx="30" ry="46"/><rect x="-8" y="-80" width="16" height="240" rx="8"/></g>`;
const napkin = (fill: string): string =>
  `<rect x="-370" y="-170" width="250" height="380" rx="10" fill="${fill}" transform="rotate(-9)"/>`;
const mirrored = (half: string): string => `${half}<g transform="scale(-1 1)">${half}</g>`;

export const PICTURES = {
  dog: [
    ground('#F6D58E'),
    '<ellipse cy="330" rx="190" ry="200" fill="#3B3632"/><ellipse cy="330" rx="95" ry="170" fill="#FBF6EC"/>',
    '<path d="M-125 160Q0 235 125 160" fill="none" stroke="#C8442F" stroke-width="30" stroke-linecap="round"/>',
    disc(22, '#F2B544', 0, 226),
    '<ellipse cy="-10" rx="158" ry="170" fill="#4A443F"/>',
    '<path d="M-16-178Q-22-50-80 30Q-120 160 0 168Q120 160 80 30Q22-50 16-178Z" fill="#FBF6EC"/>',
    mirrored('<path d="M85-160Q215-185 232-10Q225 60 180 40Q130-30 85-160" fill="#2A2623"/>'),
    mirrored(disc(25, '#B9793A', 70, -42) + disc(18, '#171412', 70, -42) + disc(6, '#FFFFFF', 64, -50)),
    '<path d="M-26 104V136Q0 176 26 136V104Z" fill="#E9808A"/>',
    mirrored('<path d="M0 60V88Q26 122 60 92" fill="none" stroke="#2A2623" stroke-width="8" stroke-linecap="round"/>'),
    '<path d="M-36 26Q0 10 36 26Q40 58 0 72Q-40 58-36 26" fill="#171412"/>',
  ],
  dal: [
    ground('#2F6B66'),
    napkin('#E9DCC3'),
    SPOON,
    plate('#FBF6EC', '#E7A02C'),
    strewn(150, 160, '<ellipse rx="8" ry="6" fill="#F4C155"/>'),
    '<path d="M0 0C40-30 70 30 10 56S-100 10-56-56S80-100 104-20" fill="none" stroke="#FFF6E2" stroke-width="14" stroke-linecap="round"/>',
    strewn(11, 140, leaf(1.1), 40),
    strewn(6, 125, '<circle r="10" fill="none" stroke="#C22F1E" stroke-width="6"/>', 110),
  ],
  pancakes: [
    ground('#F0C9B8'),
    napkin('#FBF6EC'),
    SPOON,
    plate('#8FB4CC', '#B4D0E2'),
    disc(134, '#D9A052', -18, 16) + disc(134, '#E8BC74', 16, 6) + disc(132, '#F3D498', 0, -14),
    disc(114, '#D68F3E', 0, -14),
    '<path d="M-70-50Q-20-110 50-70T70 30T50 130Q20 150 16 90Q0 50-50 40T-70-50" fill="#A85A1C" opacity=".75"/>',
    '<rect x="-26" y="-42" width="52" height="48" rx="10" fill="#FCEBA8" transform="rotate(14)"/>',
    strewn(10, 165, disc(15, '#36407A', 14) + disc(4, '#7C88C4', 10, -4)),
  ],
  pasta: [
    ground('#D9B68A'),
    napkin('#7B9A62'),
    SPOON,
    plate('#FFFFFF', '#F1ECE2'),
    disc(135, '#D9A441'),
    strewn(
      70,
      112,
      '<path d="M-40 0A42 42 0 0 1 40 0" fill="none" stroke="#F5D37A" stroke-width="8" stroke-linecap="round"/>',
    ),
    strewn(14, 58, disc(30, '#C53A22')),
    strewn(7, 125, disc(17, '#DE4B2E', 16) + disc(10, '#F08562', 16), 60),
    strewn(34, 80, '<rect width="9" height="4" rx="2" fill="#FFF6DC"/>'),
    strewn(3, 30, leaf(1.8)),
  ],
};

/** Draws a picture in place of a photograph, uploads it and returns its path. */
export async function uploadPicture(user: ApiUser, shapes: readonly string[]): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-400 -300 800 600">${shapes.join('')}</svg>`;
  const jpeg = await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
  return (await user.ok<{ path: string }>('POST', '/media', jpeg, { 'Content-Type': 'image/jpeg' })).path;
}

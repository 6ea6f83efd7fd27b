import { describe, expect, it } from 'vitest';
import { indexOf } from './network';

const marked = (query, text, index = indexOf(text)) =>
  index
    .search(query)
    .highlight(text)
    .map(([start, end]) => text.slice(start, end));

describe('highlighting covers', () => {
  it.each([
    ['the part that was typed', 'พร้าว', 'ปั๊มลาดพร้าว', ['พร้าว']],
    ['the tone mark on the last letter typed', 'ลาดพร', 'ลาดพร้าว', ['ลาดพร้']],
    ['the vowel and tone mark stacked on the last letter', 'บางซ', 'บางซื่อ', ['บางซื่']],
    ['the letter under a vowel that starts the query', 'ุมวิท', 'สุขุมวิท', ['ขุมวิท']],
    ['ำ, which is drawn on the letter before it', 'ปากน', 'ปากน้ำโพ', ['ปากน้ำ']],
    ['ำ written as a ring and า', 'ปากน', 'ปากน\u0e49\u0e4d\u0e32โพ', ['ปากน\u0e49\u0e4d\u0e32']],
    ['both halves of แ written as two เ', 'บางแ', 'บางเเค', ['บางเเ']],
    ['Thai digits', '71', 'ซอย ๗๑', ['๗๑']],
    ['the right letters after an emoji', 'dao', '🛵 Dao Nuea', ['Dao']],
    ['the spaces inside a match', 'carpark', 'Siam Car Park', ['Car Park']],
    ['each word, in the order of the text', 'ทองหล่อ กาแฟ', 'กาแฟริมทางทองหล่อ', ['กาแฟ', 'ทองหล่อ']],
    ['the long form of a short one', 'รพ.ศิริราช', 'หน้าโรงพยาบาลศิริราช', ['โรงพยาบาลศิริราช']],
    ['the Thai of a Latin spelling', 'chiang mai', 'ตลาดเชียงใหม่ 2', ['เชียงใหม่']],
    ['the Latin of a Thai word', 'บางนา', '9 Bang Na Road', ['Bang Na']],
    ['the word meant by a slip', 'canlside', 'Canalside Car Park', ['Canalside']],
    ['the word meant on the other keyboard', ']kfrihk;', 'ปั๊มลาดพร้าว', ['ลาดพร้าว']],
  ])('%s', (_, query, text, parts) => {
    expect(marked(query, text)).toEqual(parts);
  });

  it('the part of the query that each text holds', () => {
    const index = indexOf({ name: 'กาแฟริมทาง', address: 'เขตวัฒนา' });
    expect(marked('วัฒนา กาแฟ', 'กาแฟริมทาง', index)).toEqual(['กาแฟ']);
    expect(marked('วัฒนา กาแฟ', 'เขตวัฒนา', index)).toEqual(['วัฒนา']);
  });

  it('nothing in a name that only resembles a piece of the match', () => {
    const index = indexOf({ name: 'ปั๊มแม่ริม', address: 'จ.เชียงใหม่' });
    expect(marked('Chiang Mai', 'ปั๊มแม่ริม', index)).toEqual([]);
    expect(marked('Chiang Mai', 'จ.เชียงใหม่', index)).toEqual(['เชียงใหม่']);
  });
});

import { packThai } from '../text/alphabet';
import { latinPieces, MORE, type Piece } from './latin-pieces';
import { CODAS, ONSETS, VOWELS, type Spellings, type Style } from './spellings';
import { SILENT } from './thai-sounds';

interface Place {
  piece: Piece;
  before?: Piece;
  after?: Piece;
  afterNext?: Piece;
  style: Style;
}

const NOTHING = '[]';
const ANY_SILENT = `${SILENT}*`;
const VOWEL_CARRIER = packThai('อ');
const NO_VOWEL_FOLLOWS = packThai('(?![ะ-ไ])');
const UNWRITTEN = '-';
const UNWRITTEN_BEFORE_SILENT_R = packThai('-ร');

function either(options: readonly string[]): string {
  const distinct = [...new Set(options)];
  const letters = distinct.filter((option) => option.length === 1).join('');
  const merged = distinct.filter((option) => option.length > 1);
  if (letters) merged.push(letters.length > 1 ? `[${letters}]` : letters);
  if (distinct.includes('')) merged.push('');
  return merged.length > 1 ? `(?:${merged.join('|')})` : (merged[0] ?? NOTHING);
}

/** A spelling that ends in MORE stands for every spelling that starts that way. */
function formsOf(spellings: Spellings, latin: string, style: Style): string[] {
  if (!latin.endsWith(MORE)) return spellings[style].get(latin) ?? [];
  const start = latin.slice(0, -1);
  const forms: string[] = [];
  spellings[style].forEach((thai, spelling) => spelling.startsWith(start) && forms.push(...thai));
  return forms;
}

function startsCluster(piece?: Piece, after?: Piece): boolean {
  return piece?.vowel === '' && /^[kgcptbdfs]h?[rlw]$/.test(piece.consonant + after?.consonant);
}

/** Thai does not write the a of an open syllable (ส-มุทร) or the o of a closed one (ชล), or of บรม. */
function unwrittenForms({ piece, before, after, afterNext, style }: Place): string[] {
  const isOpen = !after || after.vowel !== '' || startsCluster(after, afterNext);
  if (piece.vowel === 'a' && isOpen) {
    return piece.consonant === 'ch' ? [UNWRITTEN, UNWRITTEN_BEFORE_SILENT_R] : [UNWRITTEN];
  }
  const isO = piece.vowel === 'o' || (piece.vowel === 'or' && style === 'everyday');
  const isEnglishSilentE = piece.vowel === 'e' && before && !after && style === 'everyday';
  return (isO && after && (!after.vowel || /[nlr]/.test(after.consonant))) || isEnglishSilentE ? [UNWRITTEN] : [];
}

/** Two vowels in a row may be two syllables, as in "prachauthit". */
function twoSyllableForms(place: Place): string[] {
  const { consonant, vowel } = place.piece;
  const forms: string[] = [];
  for (let cut = 1; cut < vowel.length; cut++) {
    const [first, second] = [vowel.slice(0, cut), { consonant: '', vowel: vowel.slice(cut) }];
    if (!VOWELS.official.get(first)?.length || !VOWELS.official.get(second.vowel)?.length) continue;
    const rest = syllable({ ...place, piece: second, before: undefined });
    const opening = { ...place, piece: { consonant, vowel: first }, after: second };
    for (const form of [...formsOf(VOWELS, first, 'official'), ...unwrittenForms(opening)]) forms.push(form + rest);
  }
  return forms;
}

/** The consonant of a syllable, around the part of its vowel that Thai writes first. */
function onset({ piece, before, style }: Place, lead: string): string {
  const consonant = piece.vowel === MORE ? piece.consonant + MORE : piece.consonant;
  const forms = formsOf(ONSETS, consonant, style);
  const single = either(forms.filter((form) => form.length === 1));
  const options = forms.filter((form) => form.length > 1).map((pair) => pair.charAt(0) + lead + pair.charAt(1));
  options.push(single + lead);
  // In เกร็ด and เจริญ, the leading vowel is written before the consonant of the piece before.
  if (lead && (before?.vowel === 'a' || before?.vowel === '')) options.push(lead + single);
  // In "ramintra", m closes a syllable and the next one starts with its vowel.
  const codas = before?.vowel ? formsOf(CODAS, piece.consonant, 'official').filter((form) => form.length === 1) : [];
  if (codas.length > 0) options.push(either(codas) + VOWEL_CARRIER + lead);
  return either(options);
}

function syllable(place: Place): string {
  if (place.piece.vowel === MORE) return onset(place, packThai('[เ-ไ]?'));
  const forms = [
    ...formsOf(VOWELS, place.piece.vowel, place.style),
    ...twoSyllableForms(place),
    ...unwrittenForms(place),
  ];
  const trailsByLead = new Map<string, string[]>();
  for (const form of forms) {
    const dash = form.indexOf('-');
    const lead = form.slice(0, dash);
    trailsByLead.set(lead, [...(trailsByLead.get(lead) ?? []), form.slice(dash + 1)]);
  }
  return either(Array.from(trailsByLead, ([lead, trails]) => onset(place, lead) + either(trails))) + ANY_SILENT;
}

function loneConsonant({ piece, before, after, style }: Place): string {
  if (!before && after?.vowel === '' && after.consonant !== 't') return NOTHING;
  const codas = before ? formsOf(CODAS, piece.consonant, style) : [];
  const onsets = !before?.vowel || startsCluster(piece, after) ? formsOf(ONSETS, piece.consonant, style) : [];
  const written = either([...codas, ...onsets]) + ANY_SILENT;
  // One Thai letter may close a syllable and open the next: พัฒนา is "phatthana".
  const shared = after ? formsOf(ONSETS, after.consonant, style).filter((form) => codas.includes(form)) : [];
  return shared.length > 0 ? `(?:${written}|(?=${either(shared)}))` : written;
}

/** People write a consonant once where Thai has it on both sides of a syllable break: "suthisan" for สุทธิสาร. */
function droppedTwin({ piece, before, after, style }: Place): string {
  if (style === 'official' || !before?.vowel || !(piece.vowel || startsCluster(piece, after))) return '';
  const twins = formsOf(ONSETS, piece.consonant, style).filter((form) => form.length === 1);
  return twins.length > 0 ? `${either(twins)}?` : '';
}

const MAX_REMEMBERED = 2000;
// A keystroke changes only the last pieces of a word.
const remembered = new Map<string, string>();

function piecePatterns(word: string, style: Style): string[] {
  if (remembered.size > MAX_REMEMBERED) remembered.clear();
  const pieces = latinPieces(word);
  const texts = pieces.map(({ consonant, vowel }) => `${consonant}-${vowel}`);
  return pieces.map((piece, at) => {
    const key = `${style} ${texts[at - 1]} ${texts[at]} ${texts[at + 1]} ${texts[at + 2]}`;
    const place = { piece, before: pieces[at - 1], after: pieces[at + 1], afterNext: pieces[at + 2], style };
    const pattern = remembered.get(key) ?? droppedTwin(place) + (piece.vowel ? syllable(place) : loneConsonant(place));
    remembered.set(key, pattern);
    return pattern;
  });
}

/** A regular expression for the Thai sounds that a folded Latin word can stand for. It holds none of the word. */
export function soundPattern(word: string, style: Style): string {
  return piecePatterns(word, style).join('') + NO_VOWEL_FOLLOWS;
}

/** The same for a word still being typed, whose last sound may be cut short. */
export function unfinishedSoundPattern(word: string): string {
  const whole = [...piecePatterns(word, 'everyday'), NO_VOWEL_FOLLOWS];
  const cut = piecePatterns(word + MORE, 'everyday');
  const fork = whole.findIndex((pattern, at) => pattern !== cut[at]);
  return `${whole.slice(0, fork).join('')}(?:${whole.slice(fork).join('')}|${cut.slice(fork).join('')})`;
}

/** The Thai sounds with which a Latin word can start, also while it is being typed. */
export function firstSoundsOf(word: string): string {
  const [first] = latinPieces(word + MORE);
  const consonant = first?.vowel === MORE ? first.consonant + MORE : (first?.consonant ?? '');
  // A y with no vowel after it is a vowel itself.
  const onsets = [...formsOf(ONSETS, consonant, 'everyday'), word === 'y' ? VOWEL_CARRIER : ''];
  return [...new Set(onsets.map((onset) => onset.charAt(0)))].join('');
}

/** What columns are called in the five languages. The words are written as `wordsOf` leaves them. */
import { folded } from '@/shared/domain/names';

import { SET_ROLES, type Role } from './roster.types';

export const wordsOf = (text: string): string =>
  folded(text.replace(/([a-z]{2})(?=[A-Z][a-z])/g, '$1 '))
    .replace(/(\d+)/g, ' $1 ')
    .replace(/[^a-z0-9가-힣男女]+/g, ' ')
    .trim();

const list = (words: string): string[] => words.split(/,\s+/);

/** The likelier names come first, and win where two columns fit. */
const NAMES: Partial<Record<Role, string[]>> = {
  name: list(`full name, nombre completo, nom complet, ho va ten, ho ten, 성명, name, names, nombre, nom, ten, 이름,
    nom prenom, prenom nom, nombre apellidos, apellidos nombre, nombre apellido, apellido nombre, first last name,
    선수명, 학생명, 회원명, 수련생명, athlete, athletes, student, member, player, competitor, participant, atleta,
    deportista, alumno, alumna, estudiante, competidor, participante, eleve, adherent, licencie, sportif, pratiquant,
    선수, 학생, 회원, 수련생, 원생, van dong vien, vdv, vo sinh, hoc vien, hoc sinh, alias, nickname, apodo, pseudo,
    별칭, biet danh`),
  firstName: list(
    'first name, firstname, given name, forename, first, prenom, prenoms, nombres, nombre pila',
  ),
  lastName:
    list(`last name, lastname, surname, family name, last, nom famille, apellidos, apellido, primer apellido,
    apellido paterno, apellido 1, 성, ho, ho dem, ho lot, ho va ten dem, ho ten dem, ho va chu lot, ho va ten lot`),
  secondLastName: list('segundo apellido, apellido materno, apellido 2'),
  sex: list(`sex, gender, sexo, genero, sexe, genre, 성별, 남녀, 남 여, 남 녀, gioi tinh, phai, gioi, gt, nam nu, m f,
    f m, h f, h m, civilite`),
  birth:
    list(`birth year, birthyear, year birth, date birth, birth date, birthdate, birthday, dob, d o b, yob, born,
    birth, nacimiento, nac, nacido, naissance, naiss, ddn, ne le, nee le, ne e le, ne en, 생년월일, 출생연도, 출생년도,
    생년, 출생일, 생일, 출생, 년생, nam sinh, ngay sinh, sinh ngay, sinh nam, ns, year, ano, annee, 연도`),
  age: list('age, edad, 나이, 연령, 만나이, tuoi'),
  weight: list(
    'weight, bodyweight, wt, mass, peso, masa, poids, masse, 몸무게, 체중, can nang, trong luong, nang',
  ),
  leg: list('leg length, leglength, leg, pierna, jambe, jambes, 다리길이, 다리, 하지장, dai chan, chan'),
  height: list('height, ht, stature, altura, estatura, taille, talla, hauteur, 키, 신장, chieu cao, cao'),
  testDay:
    list(`test date, date test, test day, tested, fecha test, fecha prueba, 측정일, 테스트 날짜, 테스트일,
    검사일, 측정 날짜, ngay kiem tra, ngay test, date, day, fecha, 날짜, 일자, ngay`),
};

/** Too common to mean anything inside a longer heading. */
const ONLY_ALONE = new Set(
  list(`first, last, year, ano, annee, 연도, date, day, fecha, 날짜, 일자, ngay, ho, 성, gioi, phai, cao, nang, chan,
    ns, gt, student, member, athlete, athletes, player, competitor, participant, atleta, deportista, alumno, alumna,
    estudiante, competidor, participante, eleve, adherent, licencie, sportif, pratiquant, 선수, 학생, 회원, 수련생,
    원생, van dong vien, vdv, vo sinh, hoc vien, hoc sinh`),
);

/** A heading with one of these is about someone or something else: "Parent's name", "Weight class". */
const OTHER = new RegExp(
  `\\b(${list(`parents?, guardian, mother, father, contact, emergency, coach, club, team, school, class, category,
    division, group, goal, target, limit, place, city, country, id, belt, uniform, dobok, shirt, kick, impact, middle,
    user, padres?, madre, tutor, contacto, entrenador, equipo, categoria, grupo, lugar, cinturon, camiseta, pere, mere,
    responsable, urgence, entraineur, equipe, categorie, cat, groupe, lieu, ville, ceinture, phu huynh, cha, bo, me,
    hlv, clb, lop, hang, nhom, noi, dai mau, truong`).join(
    '|',
  )})\\b|보호자|부모|학교|소속|도장|체급|목표|출생지|코치`,
);

const FILLER = /\b(of|the|and|s|de|del|la|du|y|et|in|en)\b/g;
const UNIT =
  /\b(kgs?|kilos?|kilograms?|lbs?|pounds?|libras?|livres?|cms?|m|mts?|metres?|meters?|metros?|in|inch(es)?|pulgadas?|pouces?|ft|feet|years?|yrs?|ans|anos|yyyy|aaaa|yy|aa|mm|dd|jj|kicks|count|세|년|회)\b/g;
const SET =
  /^(?:fskt )?(?:mult )?(?:(?:set|s|serie|round|ronda|manche|hiep|luot|세트) (\d)|(\d) (?:(?:st|nd|rd|th|a|e|re|ere|eme) )?(?:set|serie|round|세트))(?: (?:kicks|patadas|coups|횟수))?$/;

const tidy = (words: string): string => words.replace(/\s+/g, ' ').trim();

export const isUnitOnly = (heading: string): boolean => !wordsOf(heading).replace(UNIT, '').trim();

/** A lower `rank` is a better fit. */
export function roleOf(heading: string): { role: Role; rank: number } | null {
  const whole = wordsOf(heading);
  if (whole.length > 60) return null;
  const outside = wordsOf(heading.normalize('NFKC').replace(/[([][^)\]]*[)\]]/g, ' '));
  const set = SET.exec(outside);
  const setRole = set ? SET_ROLES[Number(set[1] ?? set[2]) - 1] : /^fskt( 10( s)?)?$/.test(outside) && 'set1';
  if (setRole) return { role: setRole, rank: 0 };
  if (/^(in|inch(es)?)$/.test(whole)) return { role: 'inches', rank: 0 };
  if (/^(kgs?|lbs?)$/.test(whole)) return { role: 'weight', rank: 200 };
  if (/^(cm|ft|feet)$/.test(whole)) return { role: 'height', rank: 200 };

  const bare = tidy(outside.replace(FILLER, ''));
  const forms = [outside, bare, tidy(bare.replace(UNIT, '')), bare.replace(/ /g, '')];
  const named = Object.entries(NAMES) as [Role, string[]][];
  for (const [role, names] of named) {
    const rank = names.findIndex((name) => forms.includes(name));
    if (rank >= 0 && !OTHER.test(whole)) return { role, rank };
  }
  if (OTHER.test(whole)) return null;
  // Korean joins its words, and the longest name is the most telling: "first name" before "name".
  const holds = (name: string) =>
    !ONLY_ALONE.has(name) && ` ${bare} `.includes(/^[가-힣]{2}/.test(name) ? name : ` ${name} `);
  const [best] = named
    .flatMap(([role, names]) => names.filter(holds).map((name) => ({ role, name })))
    .sort((a, b) => Number(a.role === 'name') - Number(b.role === 'name') || b.name.length - a.name.length);
  return best ? { role: best.role, rank: 100 } : null;
}

/** The name of a row that sums up the others. */
export const isSummary = (cell: string): boolean =>
  /^((grand |sub ?)?(totals?|totales|totaux)|sum|average|mean|promedio|moyenne|합계|총계|평균|계|tong( cong| so)?|trung binh)( \d+.*)?$/.test(
    wordsOf(cell),
  );

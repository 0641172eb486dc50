import type { Translation } from '../../translation.types';
import type en from '../en/kickReview';

export default {
  review: {
    open: 'Revoir chaque coup',
    hint: 'Touche un coup pour le revoir et le corriger.',
    kick: 'Coup {{n}} sur {{of}}',
    previous: 'Coup précédent',
    next: 'Coup suivant',
    again: 'Rejouer',
    picture: 'Le coup au ralenti, avec le trajet du pied et la ligne de hanche',
    hip: 'Hanche',
    noReplay: 'Le mouvement de ce coup n’a pas été conservé.',
    unseen: 'La caméra n’a pas vu ce coup.',
    camera: { counted: 'Caméra : compté · {{leg}}', tooLow: 'Caméra : trop bas · {{leg}}' },
    ruling: 'Ce coup compte-t-il ?',
    counts: 'Compte',
    doesNotCount: 'Ne compte pas',
    remove: 'Retirer',
    leg: 'Jambe',
    add: 'Ajouter un coup manqué après',
    added: 'Ajouté',
    rejected: 'Refusé',
    totals: 'Total {{total}} · caméra {{camera}}',
    apply: 'Appliquer ces corrections',
  },
  move: {
    title: 'Attribuer à un autre athlète',
    message: 'La vitesse, la hauteur et la puissance sont recalculées pour le corps de cette personne.',
    owner: 'Mes propres tests',
    action: 'Attribuer le test',
    moved: 'Test attribué',
  },
  hand: {
    title: 'Saisir un résultat à la main',
    about: 'Pour un ancien test, ou une séance sans caméra.',
    subtitle: 'Les coups de chaque série. Il sera marqué comme compté à la main.',
  },
} satisfies Translation<typeof en>;

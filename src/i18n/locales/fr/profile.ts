import type { Translation } from '../../translation.types';
import type en from '../en/profile';

export default {
  title: 'Profil',
  editHint:
    'Les changements valent à partir de maintenant. Les séances et tests enregistrés gardent leurs chiffres.',
  sex: 'Sexe',
  birthYear: 'Année de naissance',
  weight: 'Poids',
  height: 'Taille',
  inches: 'Pouces',
  legLength: 'Longueur de jambe',
  legHint:
    'De l’articulation de la hanche au sol, debout, pieds nus. Elle affine la vitesse et la hauteur des coups.',
  legImplausible:
    'Pour cette taille, la jambe devrait mesurer de {{min}} à {{max}} {{unit}}. Mesure de la hanche au sol.',
  hrMax: 'FC maximale',
  hrMaxHint: 'Si tu ne l’indiques pas, elle est estimée d’après ton âge.',
  hrRest: 'FC de repos',
  hrRestHint: 'Au réveil. Si tu ne l’indiques pas, elle vient de tes mesures du matin.',
  language: 'Langue',
  languageHint: 'Pour les écrans, les annonces vocales, le widget et les rapports PDF.',
  languageAndUnits: 'Langue et unités',
  units: {
    title: 'Unités',
    metric: 'Métriques (kg, cm, km)',
    imperial: 'Impériales (lb, ft, mi)',
    hint: 'Pour tous les champs, écrans et PDF. Les tableurs restent en unités métriques.',
  },
  role: {
    title: 'J’utilise l’app comme',
    athlete: 'Athlète',
    coach: 'Entraîneur',
    both: 'Les deux',
    hint: 'Pour un entraîneur, l’app s’ouvre sur Club.',
    coachBody: 'Pour le jour où tu feras un test toi-même. Chaque athlète aura ses mesures.',
  },
  step: 'Étape {{step}} sur {{steps}}',
  welcome: {
    title: 'Entraîne-toi dur, au bon moment',
    start: 'Commencer',
    restore: 'Restaurer une sauvegarde',
    readiness: {
      title: 'Sache quoi faire aujourd’hui',
      detail: 'Note tes séances et vois ta récupération et ta charge d’un coup d’œil.',
    },
    test: {
      title: 'Mesure tes coups de pied',
      detail: 'La caméra compte et chronomètre le test 3×45. Sans capteur.',
    },
    privacy: {
      title: 'Sans compte',
      detail: 'Tout reste sur cet appareil. La vidéo n’est jamais enregistrée.',
    },
  },
  body: { title: 'À propos de toi', subtitle: 'La charge, les calories et la puissance en découlent.' },
  heartRate: {
    title: 'Ta fréquence cardiaque',
    subtitle: 'Elle fixe tes zones d’entraînement. Laisse vide ce que tu ignores.',
  },
  health: {
    title: 'Données de santé',
    subtitle: 'Le sommeil, la VFC et la FC de repos affinent ton score de récupération.',
    detail:
      'L’app lit le sommeil, la VFC, la FC de repos, la VO₂ max et les séances d’autres apps, et y inscrit tes séances. L’entraînement et le test fonctionnent sans cet accès.',
    unavailable:
      'Cet appareil n’a pas d’app de santé. Un bilan du matin de dix secondes, dans Aujourd’hui, la remplace.',
    connect: 'Connecter les données de santé',
    skip: 'Continuer sans',
  },
} satisfies Translation<typeof en>;

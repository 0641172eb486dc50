import type { Translation } from '../../translation.types';
import type en from '../en/measuring';

export default {
  guidance: {
    noBody: 'Entre dans le cadre',
    feetCut: 'Recule pour montrer tes pieds',
    headCut: 'Recule pour montrer ta tête',
    tooNear: 'Recule',
    tooFar: 'Approche-toi',
    offCentre: 'Place-toi au centre',
    noRoom: 'Laisse plus de place pour frapper',
    slowCamera: 'La caméra est lente. Éclaire plus',
    notSteady: 'Reste immobile, en garde',
    turnSideOn: 'Mets-toi de profil pour mieux mesurer',
    peopleBehind: 'Dégage l’espace derrière toi',
    addLight: 'Il fait sombre. Éclaire plus',
    holdStill: 'Bien. Ne bouge plus',
  },
  doubt: {
    fewFrames: 'Trop peu d’images par coup. Éclaire plus.',
    badAngle: 'Les coups se voyaient mal d’ici. Filme de profil.',
    lostFoot: 'Le pied était trop souvent caché.',
    fewKicks: 'Trop peu de coups pour mesurer.',
    peopleBehind: 'Des gens ou un miroir derrière ont gêné la caméra. Filme devant un mur uni.',
    poorLight: 'Trop sombre pour suivre le pied. Éclaire plus.',
    tiltedCamera: 'Cette caméra ne détecte pas son inclinaison. Filme de profil ou avec un téléphone.',
    oneLeg: 'Frappe des deux jambes pour la mesure.',
  },
} satisfies Translation<typeof en>;

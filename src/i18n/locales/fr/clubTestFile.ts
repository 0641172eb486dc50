import type { Translation } from '../../translation.types';
import type en from '../en/clubTestFile';

export default {
  share: {
    action: 'Partager avec un entraîneur',
    send: 'Partager le fichier',
    holds: 'Ce test seulement',
    holdsDetail:
      'Ses coups et son pouls, avec le sexe, l’année de naissance, le poids, la taille et la jambe qui ont servi à le mesurer. L’entraîneur l’ouvre dans Club, Importer.',
    stays: 'Tout le reste demeure ici',
    staysDetail: 'Ni nom, ni notes, ni autres tests, entraînements ou données de santé.',
  },
  receive: {
    title: 'Ouvrir un test partagé',
    detail: 'Depuis le téléphone d’un athlète',
    intro:
      'L’athlète ouvre un test enregistré et touche « Partager avec un entraîneur ». Enregistre le fichier reçu, puis choisis-le ici.',
    choose: 'Choisir des fichiers',
    which: 'Quel athlète ?',
    add: 'Ajouter le test',
    added: 'Ajouté aux tests de {{alias}}',
    mismatch: 'Le sexe ou l’année de naissance de {{alias}} diffère du test.',
    held: 'Il figure dans les tests de {{alias}} et ne compte qu’une fois.',
    own: 'C’est ton propre test, et il reste le tien.',
    notAdded: 'Non ajouté',
    refused: {
      notTest:
        'Ce n’est pas un test partagé. Demande à l’athlète le fichier de « Partager avec un entraîneur ».',
      damaged: 'Le fichier est abîmé ou a été modifié. Redemande-le.',
      newer: 'Il vient d’une version plus récente de l’app. Mets celle-ci à jour.',
      future: 'Le test est daté dans le futur. Vérifie la date des deux appareils.',
    },
  },
} satisfies Translation<typeof en>;

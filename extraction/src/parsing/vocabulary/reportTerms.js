/** Words of a report outside its result rows, in folded form. Terms are regular expressions. */

/** Headings, keyed by the kind of section that they open, in order of precedence. */
export const SECTION_TERMS = {
  processedSemen: `post wash, post prep[a-z]*, post processing, post thaw, after wash[a-z]*,
    after prep[a-z]*, after processing, (?:washed|prepared|processed|final) (?:sample|specimen), swim up,
    nach aufbereitung, apres (?:preparation|migration|lavage), test de migration,
    (?:tras|post|despues del?) (?:la )?(?:capacitacion|lavado|preparacion), capacitad[oa]`,
  history: `(?:previous|prior|earlier|past|historical) (?:results?|values?), vorbefunde?, vorwerte,
    resultats anterieurs, resultados (?:anteriores|previos)`,
  urinalysis: `urinalysis, urine (?:routine|analysis|examination), routine urine, (?:urin|harn)status,
    uroanalisis, (?:general|sistematico) de orina, ecbu`,
  otherSpecimen: `urin[a-z]*, orina, harn[a-z]*, saliva[a-z]*, speichel[a-z]*,
    csf, cerebrospinal, stool`,
  semen: `semen, seminal, seminogram+[ae]?, e?sperm[a-z]*, e[jy]a[ck]ula[a-z]*, androlog[a-z]*,
    pre wash, en fresco, (?:original|neat|raw|fresh|initial|native) (?:sample|specimen)`,
  commentary: `interpret[a-z]*, comments?, notes?, remarks?, guidelines?, guidance, beurteilung,
    hinweise?, kommentar, commentaires?, comentarios?, observaciones, (?:current )?medications?, supplements,
    (?:who )?(?:lower )?(?:reference|normal) (?:values|limits|ranges)`,
  blood: `blood, serum, plasma, [a-z]*chemi(?:stry|e), biochimie, [a-z]*quimica, ha?ematolog[a-z]*,
    hamatologie, ha?emogram+[ae]?, hormon[a-z]*, endo[ck]rin[a-z]*, i[mn]munolog[a-z]*,
    immunoassays?, thyroid, metabolic, vitamin[a-z]*, lipids?, diabetes, blut[a-z]*, sang,
    sanguine?, sangre, suero, panel, profile?, perfil, bilan, fertility, screen(?:ing)?`,
};

/** Labels of numbers that are not results. They match at the start of a label. */
export const METADATA_TERMS = `age, alter, edad, sex[eo]?(?!.horm), gender, dob, born, birth, geb[a-z]*, nee?,
  date, datum, fecha, time, hora, heure, page, seite, pagina, pag, patient[a-z]*, paciente, name,
  nom, nombre(?! total), surname, mrs?, ms, mme, dr, doctor, physician, phone, tel[a-z]*, fax, mobile, npi,
  mrn, nhs, id, uhid, account, acct, accession, client, order[a-z]*, req[a-z]*, lab, laboratory,
  hosp[a-z]*, unit no, ref no, ref(?:erred)? by, your ref, our ref, reg[a-z]*, bill[a-z]*, invoice, barcode,
  specimen (?:id|no|number), sample (?:id|no|number), report[a-z]*, collect[a-z]*, received, printed,
  room, suite, po box, address, zip, version, dossier, auftrag[a-z]*, folio, dni, cycle day,
  day of cycle, zyklustag, lmp, sampling, plan, copyright, conversion, optimal, target, kit, visit`;

/** The words of a status beside a result, such as "Within normal range": one of each list at most. */
export const STATUS_TERMS = {
  position: `within, in, inside, not in, out of, outside(?: of)?, above, below, (?:high|low)er than,
    im, uber, unter, au(?:ss|ß)erhalb, innerhalb, dans, hors, dentro del?, fuera del?, en`,
  standard: `normal, typical, optimal, ideal, average, target, expected, reference, healthy`,
  range: 'range, limits, (?:norm|normal|referenz|ziel)bereichs?, normes?, norm, rango, intervalo',
};

export const METHOD_LABEL_TERMS = 'method, methodology, methode, metodo, technique, tecnica';

export const NO_RESULT_TERMS = `pending, to follow, awaited, awaiting, in progress, in process,
  cancell?ed, not (?:done|performed|tested|reported|applicable|available|assessed|assessable),
  tnp, qns, n/a, insufficient (?:sample|specimen), ha?emoly[sz]ed, rejected, folgt, ausstehend,
  in arbeit, storniert, entfallt, en cours, en attente, annulee?, non realisee?, pendiente,
  en proceso, en curso, anulado, cancelado, no realizado`;

export const NO_SPERM_TERMS = `nil, none, zero, absent, no sperm[a-z]*, azoospermi[ae], keine,
  aucun, absence, ausencia, ausentes, no se observan`;

export const FASTING_TERMS = 'fasting, fasted, nuchtern, nuechtern, a jeun, ayunas, ayuno';

/** Labels of dates. `collection` and `nonEnglishCollection` give the collection date. */
export const DATE_LABEL_TERMS = {
  other: `birth, dob, d.o.b, born, received?, receipt, reached, report(?:ed|ing)?, printed, issued,
    resulted, released, filed, entered, ordered, registered, registration, authori[sz]ed, lmp,
    period, next, repeat, geb[a-z]*, [a-z]*eingang[a-z]*, befund[a-z]*,
    verified, requested, rendu, emitido, nee?, naissance, edite, recu, nacimiento, recepcion, informe, emision, impresion`,
  nonEnglishCollection: `[a-z]*(?:ent|ab)nahme[a-z]*, entnommen, abgenommen, [a-z]*gewinnung,
    [a-z]*abgabe[a-z]*, probendatum, prelevee?s?, prelevement, recueil(?:li)?, prise de sang, toma,
    tomada, extracci[a-z]*, extraida, recogida, recolecci[a-z]*, obtenci[a-z]*, muestra, muestreo`,
  collection: `co[il][il]?e?c[tli](?:e?d(?:on)?|[il]?on), coll, extracted, drawn?, taken, sampled, sampling, obtained,
    took (?:your|the|this) (?:blood )?sample,
    produced, (?:sample|specimen|test) date, date of (?:sample|specimen|test|service)`,
};

import type { Candidate } from './listCandidates';
import type { ShorthandFields, ShorthandKind, ShorthandPart } from './shorthand';

/** The likelier reading first. */
type Readings = readonly (ShorthandFields | null | undefined)[];

export interface PartChoices {
  literalIds: ReadonlySet<string>;
  acceptedIds: ReadonlySet<string>;
}

/** The id of the part from which an alternative, or the time of "tomorrow morning", is derived. */
export function getPhraseId(partId: string): string {
  return partId.replace(/:(?:alternative|time)$/, '');
}

/** Collects the parts of one line, as the user's choices apply or refuse them. */
export class PartCollector {
  readonly parts: ShorthandPart[] = [];
  /** The fields of the applied parts. */
  readonly fields: ShorthandFields = {};
  readonly appliedCandidates: Candidate[] = [];

  constructor(
    private readonly line: string,
    private readonly lineNumber: number,
    private readonly choices: PartChoices,
  ) {}

  isLiteral(candidate: Candidate): boolean {
    return this.choices.literalIds.has(this.getPartId(candidate));
  }

  /** Returns true if `candidate` is applied. */
  addCandidate(
    candidate: Candidate,
    readings: Readings = [candidate.fields, candidate.alternative],
    isSure = candidate.isSure,
  ): boolean {
    const isApplied = this.addPart(this.getPartId(candidate), candidate.kind, readings, isSure);
    if (isApplied) this.appliedCandidates.push(candidate);
    return isApplied;
  }

  /** Adds the time that a day or a repeat implies, as "tomorrow morning" does. */
  addImpliedTime(source: Candidate, fields: ShorthandFields, isSure: boolean): void {
    this.addPart(`${this.getPartId(source)}:time`, 'time', [fields], isSure);
  }

  /** It includes the word before the phrase, so that a choice for "USA Today" is not one for "Pay rent Today". */
  private getPartId({ start, end }: Candidate): string {
    return `${this.lineNumber}:${this.line.slice(this.line.lastIndexOf(' ', start - 2) + 1, end)}`;
  }

  private addPart(id: string, kind: ShorthandKind, readings: Readings, isSure: boolean): boolean {
    const { literalIds, acceptedIds } = this.choices;
    const firstReading = readings[0];
    const alternative = readings[1];
    if (!firstReading || literalIds.has(id)) return false;
    if (!isSure && !acceptedIds.has(id)) {
      this.parts.push({ id, kind, fields: firstReading, isSuggestion: true });
      return false;
    }
    const alternativeId = `${id}:alternative`;
    const fields = alternative && acceptedIds.has(alternativeId) ? alternative : firstReading;
    this.parts.push({ id, kind, fields });
    if (alternative && fields === firstReading) {
      this.parts.push({ id: alternativeId, kind, fields: alternative, isSuggestion: true });
    }
    Object.assign(this.fields, fields);
    return true;
  }
}

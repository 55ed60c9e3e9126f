import { TODAY } from "../part";
import type { Answer } from "../scenarios/past-questions";
import { couldBe, datesIn, inDigits, numbersIn, withoutQuotations } from "./reading";

const FINDS_NOTHING =
  /\b(?:nothing|no (?:entr|record|mention|sign|trace)|(?:n[o']t|cannot|never) (?:find|see|mention|writ))/i;
const A_YEAR_AGO = `${Number(TODAY.slice(0, 4)) - 1}${TODAY.slice(4)}`;

/** Whether one of `statements` gives the answer. A date over a year old needs its year. */
export function statesAnswer(statements: readonly string[], answer: Answer): boolean {
  return statements.map(withoutQuotations).some((statement) => {
    if (answer === "nothing") return FINDS_NOTHING.test(statement);
    if ("mean" in answer) {
      return numbersIn(statement).some((value) => Math.abs(value - answer.mean) <= 0.05 + 1e-9);
    }
    if ("count" in answer) {
      // The 30 of "12 of 30 days" counts nothing that was done.
      const counts = inDigits(statement).replace(/\bof (?:the )?(?:last )?\d+|\d+%|\d+\.\d+/g, "");
      return numbersIn(counts).includes(answer.count);
    }
    return answer.anyDateOf.some((date) =>
      datesIn(statement).some(
        (mention) => couldBe(mention, date) && (mention.year || date > A_YEAR_AGO),
      ),
    );
  });
}

export interface Clause {
  heading: string;
  body: string;
}

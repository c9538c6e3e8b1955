export { default as en } from "./en.json";
export { default as es } from "./es.json";
export { default as fr } from "./fr.json";
export { default as it } from "./it.json";
export { default as pt } from "./pt.json";

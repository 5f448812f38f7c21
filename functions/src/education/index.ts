export { deleteArticle, saveArticle } from "./articleCallables"
